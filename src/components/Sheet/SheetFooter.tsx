import { FormikContext } from 'formik';
import { type ReactNode, useContext, useLayoutEffect } from 'react';

import { Column } from '../Layout';
import { SheetBodyContext } from './context';

/**
 * Pins the main buttons of the enclosing sheet under its scrolling content. A sheet has one footer
 * at a time. Outside a sheet, `children` render in place.
 *
 * Of the contexts provided inside the sheet, only Formik's reaches `children`.
 */
export function SheetFooter({ children }: { children: ReactNode }): ReactNode {
  const setFooter = useContext(SheetBodyContext)?.setFooter;
  const form = useContext(FormikContext);
  useLayoutEffect(() => {
    setFooter?.(<FormikContext value={form}>{children}</FormikContext>);
    return () => setFooter?.(null);
  }, [children, form, setFooter]);
  return setFooter ? null : <Column gap="sm">{children}</Column>;
}
