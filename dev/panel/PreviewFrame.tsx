import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { App } from '../../src/App';
import type { Services } from '../../src/services';
import { PhonePanel } from './PhonePanel';
import { ExposeRunningApp } from './runningApp';
import { SamplePanel } from './SamplePanel';
import { LookupPanel } from './LookupPanel';
import { AdapterPanel } from './AdapterPanel';
import { BillingPanel } from './BillingPanel';

const WIDE_WINDOW = 900;

const CSS = `
  textarea { field-sizing: content }
  /* A browser scrolls hidden overflow to reach a focused control, which would shift a sheet. */
  #sheet, #sheet div:has([role=dialog]) { overflow: clip }
  .phone input, .phone textarea { outline: none }
  .preview, .phone { display: flex; flex: 1; min-width: 0 }
  .preview.wide { align-items: center; justify-content: center; gap: 32px; background: #dfe3e8 }
  .wide .phone {
    flex: none; width: 390px; height: min(844px, 100% - 32px); overflow: hidden;
    border-radius: 24px; box-shadow: 0 8px 32px rgba(0, 0, 0, 0.25)
  }
  aside {
    width: 340px; max-height: calc(100% - 32px); overflow: auto; color: #262626;
    font: 13px/18px Inter_400Regular, sans-serif
  }
  aside h2, aside legend { font: 15px/20px Inter_600SemiBold, sans-serif }
  aside legend { float: left; padding: 0 }
  aside fieldset {
    display: grid; gap: 8px; min-width: 0; margin: 0 0 8px; padding: 12px; border: 0;
    border-radius: 12px; background: white
  }
  aside p { margin: 0 }
  aside label { display: flex; align-items: center; justify-content: space-between; gap: 8px }
  aside select, aside input, aside button { max-width: 200px; padding: 4px 8px; font: inherit }
`;

/** In a wide window, the app at phone size beside the stand-ins' controls. Otherwise the app alone. */
export function PreviewFrame({ services }: { services: Services }): ReactNode {
  const wide = useWindowDimensions().width >= WIDE_WINDOW;
  return (
    <div className={wide ? 'preview wide' : 'preview'}>
      <style>{CSS}</style>
      <main className="phone">
        <App services={services}>
          <ExposeRunningApp />
        </App>
      </main>
      {wide && (
        <aside>
          <h2>Treadmark development panel</h2>
          <SamplePanel />
          <LookupPanel />
          <AdapterPanel />
          <BillingPanel />
          <PhonePanel />
        </aside>
      )}
    </div>
  );
}
