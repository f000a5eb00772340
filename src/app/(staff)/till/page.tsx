import { type ReactElement, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { TillResponse } from '@/api';
import { QueryPage } from '@/features/data';
import { SectionScreen } from '@/features/shell';
import { TillActions, TillGate, useCurrentTill } from '@/features/till';
import { setBasketLocation } from '@/stores/basketStore';

import { GridSkeleton } from './components/ItemGrid';
import { Register } from './components/Register';
import { useCatalogQuery } from './useCatalog';

function OpenTill({ till }: { till: TillResponse }): ReactElement {
  useLayoutEffect(() => setBasketLocation(till.locationId), [till.locationId]);
  return (
    <QueryPage query={useCatalogQuery()} skeleton={<GridSkeleton />}>
      {(catalog) => <Register tillId={till.id} catalog={catalog} />}
    </QueryPage>
  );
}

export function TillPage(): ReactElement {
  const { t } = useTranslation();
  const title = useCurrentTill()?.name ?? t('shell.sections.Till');
  return (
    <SectionScreen title={title} actions={<TillActions />}>
      <TillGate>{(till) => <OpenTill till={till} />}</TillGate>
    </SectionScreen>
  );
}
