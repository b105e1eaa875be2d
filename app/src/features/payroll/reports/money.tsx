import type { Amount } from '@attendance/domain/money';
import type { ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { Text, type TextProps } from '#ui';
import { strings } from './strings';

/** An amount that the reader may see, which is null only for want of a rate. */
export function Money({ amount, ...text }: TextProps & { amount: Amount | null }): ReactNode {
  const t = useStrings(strings);
  const { money } = useFormat();
  return (
    <Text align="right" color={amount === null ? 'attention' : 'text'} {...text}>
      {amount === null ? t.rateMissing : money(amount)}
    </Text>
  );
}
