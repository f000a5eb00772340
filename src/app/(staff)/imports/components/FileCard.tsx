import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ListRow } from '@/components';
import { joinDetails } from '@/lib/text';

import { KIND_ICONS } from '../kinds';
import type { Draft } from '../useImportFlow';

export function FileCard({ draft }: { draft: Draft }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <ListRow
        icon={KIND_ICONS[draft.kind]}
        title={draft.file.name}
        subtitle={joinDetails(
          t(`imports.kinds.${draft.kind}.label`),
          t('imports.rowCount', { count: draft.table.rowCount }),
        )}
      />
    </Card>
  );
}
