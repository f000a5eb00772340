import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, IconButton, PageHeader, ScrollPage, SearchField } from '@/components';
import { useRefresh } from '@/features/data';
import { GiftCardDetail } from '@/features/gift-cards';
import { CodeScannerSheet } from '@/features/scanner';
import { SectionScreen } from '@/features/shell';

const CODE_LENGTH = 15;

export function GiftCardsPage(): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [submittedText, setSubmittedText] = useState('');
  const [isScanning, setIsScanning] = useState(false);
  const code = text.replace(/\s/g, '');
  const isComplete = code.length === CODE_LENGTH || (code !== '' && text === submittedText);

  function submitCode(value: string): void {
    setText(value);
    setSubmittedText(value);
  }

  return (
    <SectionScreen title={t('shell.sections.GiftCards')}>
      <PageHeader>
        <SearchField
          placeholder={t('giftCards.code')}
          value={text}
          autoCapitalize="characters"
          selectTextOnFocus
          onChangeText={setText}
          onSubmitEditing={({ nativeEvent }) => submitCode(nativeEvent.text)}
          action={
            <IconButton
              icon="maximize"
              label={t('giftCards.scan')}
              color="primary"
              requiresConnection
              onPress={() => setIsScanning(true)}
            />
          }
        />
      </PageHeader>
      <ScrollPage onRefresh={useRefresh()}>
        {isComplete ? (
          <GiftCardDetail code={code} />
        ) : (
          <EmptyState
            icon="gift"
            title={t('giftCards.emptyTitle')}
            message={t('giftCards.emptyMessage')}
            action={{
              label: t('giftCards.scan'),
              icon: 'maximize',
              requiresConnection: true,
              onPress: () => setIsScanning(true),
            }}
          />
        )}
      </ScrollPage>
      {isScanning && (
        <CodeScannerSheet
          title={t('giftCards.scan')}
          hint={t('giftCards.scanHint')}
          onScan={submitCode}
          onClose={() => setIsScanning(false)}
        />
      )}
    </SectionScreen>
  );
}
