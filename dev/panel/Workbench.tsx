import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Panel } from './Panel';

const ROOM_FOR_PANEL = 820;

/** The app at phone size with the dev panel beside it. A narrow window is all phone. */
export function Workbench({ children }: { children: ReactNode }) {
  const isWide = useWindowDimensions().width >= ROOM_FOR_PANEL;
  const frame =
    'box-content h-[800px] max-h-[calc(100vh-40px)] w-[390px] rounded-[32px] border-8 border-ink';
  return (
    <div className="flex h-full w-full items-center justify-center gap-8 bg-line">
      <main
        className={`relative flex overflow-hidden bg-white ${isWide ? frame : 'h-full w-full'}`}
      >
        {children}
      </main>
      {isWide && (
        <aside
          aria-label="Dev panel"
          className="flex max-h-[calc(100vh-24px)] w-[340px] flex-col gap-4 overflow-y-auto rounded-3xl bg-white p-5 text-sm text-ink"
        >
          <Panel />
        </aside>
      )}
    </div>
  );
}
