import { t } from 'i18next';
import { Linking } from 'react-native';

import { showToast } from '@/components';

function openUrl(url: string): void {
  Linking.openURL(url).catch(() => showToast('error', t('customers.noAppForLink')));
}

export function openDialer(phone: string): void {
  openUrl(`tel:${phone.replace(/\(0\)|[^\d+]/g, '')}`);
}

export function openMailComposer(email: string): void {
  openUrl(`mailto:${email.split('@').map(encodeURIComponent).join('@')}`);
}
