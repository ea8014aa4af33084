/** Each covers a whole section, and shows once at its top. */
export const CAUTIONS = {
  underneath:
    'Never go under a vehicle held only by a jack or air springs. Park level, switch off, set the brake and chock the wheels. Hot parts burn.',
  running: 'Run it outdoors only. Keep hands, hair and sleeves clear of moving parts.',
  hot: 'Stay outdoors. Parts are hot, and fans start by themselves. Leave coolant caps shut.',
  drive:
    'You need consent, plates and insurance. Do not drive if brakes, steering or tires failed, or anything flammable leaks. Keep to legal speeds, brake with nothing behind, and let a passenger read gauges and this list.',
  ride: 'You need consent, plates, insurance, an endorsement and a helmet. Do not ride if brakes, steering or tires failed, or fuel leaks. Keep to legal speeds, brake with nothing behind, and never provoke a wobble.',
};
