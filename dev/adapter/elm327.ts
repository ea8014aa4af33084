import type { ControlUnit, Vehicle } from './vehicles';

/** A printed line, as the groups that the adapter puts spaces between. */
type Line = string[];

function hex(value: number, digits = 2): string {
  return value.toString(16).toUpperCase().padStart(digits, '0');
}

function bytesOf(digits: string): string[] {
  return digits.match(/../g) ?? [];
}

export function inPieces<Item>(items: Item[], size: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, at) =>
    items.slice(at * size, (at + 1) * size),
  );
}

function padded(bytes: string[], length: number): string[] {
  return [...bytes, ...Array<string>(length - bytes.length).fill('00')];
}

function codeBytes(code: string): string[] {
  return bytesOf(hex('PCBU'.indexOf(code.charAt(0)) * 0x4000 + parseInt(code.slice(1), 16), 4));
}

function messagesOf(unit: ControlUnit, request: string, can: boolean): string[][] {
  const [mode = '', parameter = ''] = bytesOf(request);
  const opening = hex(parseInt(mode, 16) + 0x40);
  if (mode === '01') {
    const data = unit.parameters[parameter];
    return data ? [[opening, parameter, ...bytesOf(data)]] : [];
  }
  const codes = { '03': unit.stored, '07': unit.pending }[mode];
  if (!codes) return [];
  const data = codes.flatMap(codeBytes);
  if (can) return [[opening, hex(codes.length), ...data]];
  return (data.length > 0 ? inPieces(data, 6) : [[]]).map((part) => [opening, ...padded(part, 6)]);
}

function canLines(address: string, message: string[], headers: boolean): Line[] {
  const id = address.length === 3 ? [address] : bytesOf(address);
  if (message.length <= 7) return [headers ? [...id, hex(message.length), ...message] : message];
  const parts = [
    message.slice(0, 6),
    ...inPieces(message.slice(6), 7).map((part) => padded(part, 7)),
  ];
  if (!headers) {
    return [[hex(message.length, 3)], ...parts.map((part, at) => [`${hex(at % 16, 1)}:`, ...part])];
  }
  return parts.map((part, at) => {
    const control = at === 0 ? hex(0x1000 + message.length) : hex(0x20 + (at % 16));
    return [...id, ...bytesOf(control), ...part];
  });
}

function checkedLines(header: string[], message: string[], headers: boolean): Line[] {
  const framed = [...header, ...message];
  const sum = framed.reduce((total, byte) => total + parseInt(byte, 16), 0);
  return [headers ? [...framed, hex(sum % 256)] : message];
}

const FRAMERS: Record<Vehicle['protocol'], typeof canLines> = {
  3: (address, message, headers) => checkedLines(['48', '6B', address], message, headers),
  5: (address, message, headers) =>
    checkedLines([hex(0x80 + message.length), 'F1', address], message, headers),
  6: canLines,
  7: canLines,
};

const FACTORY_SWITCHES = { E: true, L: false, S: true, H: false };

/** Answers commands as an ELM327 does. With no vehicle, the ignition is off. */
export class Elm327 {
  /** Echo, line feeds, spaces and headers. */
  private switches = FACTORY_SWITCHES;
  private protocol = '0';
  private searched = false;

  constructor(
    private readonly vehicle?: Vehicle,
    private readonly refuses: string[] = [],
    private readonly ignores: string[] = [],
  ) {}

  answer(command: string): string {
    const echo = this.switches.E ? [command] : [];
    const lines = command.startsWith('AT') ? this.obey(command.slice(2)) : this.relay(command);
    return [...echo, ...lines, '', '>'].join(this.switches.L ? '\r\n' : '\r');
  }

  private obey(setting: string): string[] {
    if (this.refuses.includes(`AT${setting}`)) return ['?'];
    if (this.ignores.includes(`AT${setting}`)) return ['OK'];
    if (setting === 'DPN') return [(this.searched ? 'A' : '') + this.protocol];
    if (setting === 'Z') {
      this.switches = FACTORY_SWITCHES;
      return ['', '', 'ELM327 v1.5'];
    }
    if (/^[ELSH][01]$/.test(setting)) {
      this.switches = { ...this.switches, [setting.charAt(0)]: setting.endsWith('1') };
    } else if (/^[ST]P\d$/.test(setting)) {
      this.protocol = setting.slice(2);
      this.searched = this.protocol === '0';
    } else if (!/^(AT\d|ST..)$/.test(setting)) {
      return ['?'];
    }
    return ['OK'];
  }

  private relay(request: string): string[] {
    const { vehicle, switches } = this;
    if (!/^([0-9A-F]{2})+$/.test(request)) return ['?'];
    if (this.protocol === '0') {
      if (!vehicle) return ['SEARCHING...', 'UNABLE TO CONNECT'];
      this.protocol = vehicle.protocol;
      return ['SEARCHING...', ...this.relay(request)];
    }
    const can = this.protocol >= '6';
    if (vehicle?.protocol !== this.protocol) {
      if (can) return ['CAN ERROR'];
      return [this.protocol >= '3' ? 'BUS INIT: ...ERROR' : 'NO DATA'];
    }
    const frame = FRAMERS[vehicle.protocol];
    const lines = vehicle.units.flatMap((unit) =>
      messagesOf(unit, request, can).flatMap((message) => frame(unit.address, message, switches.H)),
    );
    if (lines.length === 0) return ['NO DATA'];
    return lines.map((line) => (switches.S ? `${line.join(' ')} ` : line.join('')));
  }
}
