import type { Discount } from '@/api';
import { formatMoney } from '@/lib/money';
import { formatPercentage } from '@/lib/numbers';
import { joinDetails } from '@/lib/text';
import { useLanguage } from '@/lib/useLanguage';

/** Returns a function that gives a discount's size and reason. */
export function useDiscountDescription(): (discount: Discount) => string {
  const language = useLanguage();
  return ({ percent, amountCents, reason }) => {
    const size = percent
      ? formatPercentage(percent, language)
      : formatMoney(amountCents ?? 0, language);
    return joinDetails(`−${size}`, reason);
  };
}
