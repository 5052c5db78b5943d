import CreditCardIcon from 'lucide-react-native/icons/credit-card';
import RocketIcon from 'lucide-react-native/icons/rocket';
import Undo2Icon from 'lucide-react-native/icons/undo-2';
import { type FC, useState } from 'react';
import { StyleSheet } from 'react-native';
import { entriesOf } from '../../../domain/collections';
import type { WalletTxn } from '../../../domain/wallet/wallet';
import { SURFACE } from '../../constants/theme';
import { useWording } from '../../context/LocaleContext';
import { SEPARATOR } from '../../utils/describeListing';
import type { Wording } from '../../utils/wording';
import { Icon } from '../common/Icon';
import { Column } from '../common/layout';
import { Money } from '../common/Money';
import { Sheet } from '../common/Sheet';
import { Tag } from '../common/Tag';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const ICONS = { topup: CreditCardIcon, boost: RocketIcon, refund: Undo2Icon };

const titleOf = ({ t }: Wording, { type, order }: WalletTxn): string =>
  t(`wallet.rows.${type === 'topup' && order ? 'cardForBoost' : type}`, {
    tier: t(`boost.tiers.${order?.tier ?? 'free'}`),
  });

const Receipt: FC<{ row: WalletTxn; onClose(): void }> = ({ row, onClose }) => {
  const wording = useWording();
  const { t, format } = wording;
  const lines = {
    item: titleOf(wording, row),
    listing: row.order?.listingTitle,
    amount: format.fils(Math.abs(row.amountFils)),
    status: t(`wallet.status.${row.status}`),
    method: t(`wallet.methods.${row.method}`),
    date: [format.date(row.createdAt), format.clock(row.createdAt)].join(
      SEPARATOR,
    ),
    reference: row.paymentRef ?? row.id.split('_')[1],
  };
  return (
    <Sheet title={t('wallet.receipt')} onClose={onClose}>
      {entriesOf(lines).map(([name, text]) => (
        <Column key={name} accessible>
          <Text type="caption" color="muted">
            {t(`wallet.lines.${name}`)}
          </Text>
          <Text type="strong" own selectable>
            {text}
          </Text>
        </Column>
      ))}
    </Sheet>
  );
};

export const LedgerRow: FC<{ row: WalletTxn }> = ({ row }) => {
  const wording = useWording();
  const { t, format } = wording;
  const [open, setOpen] = useState(false);
  const { amountFils, status } = row;
  const settledColor = amountFils > 0 ? 'good' : undefined;
  return (
    <>
      <Touchable onPress={() => setOpen(true)} style={styles.row}>
        <Icon
          glyph={ICONS[row.type]}
          color={row.type === 'boost' ? 'gold' : 'action'}
        />
        <Column grow gap={2}>
          <Text type="strong">{titleOf(wording, row)}</Text>
          <Text type="caption" color="muted">
            {format.date(row.createdAt)}
          </Text>
          {status === 'succeeded' ? null : (
            <Tag
              tone={status === 'failed' ? 'bad' : 'caution'}
              label={t(`wallet.status.${status}`)}
            />
          )}
        </Column>
        <Money
          amount={(amountFils > 0 ? '+' : '') + format.dirhams(amountFils)}
          color={status === 'succeeded' ? settledColor : 'muted'}
        />
      </Touchable>
      {open ? <Receipt row={row} onClose={() => setOpen(false)} /> : null}
    </>
  );
};

const styles = StyleSheet.create({
  row: {
    ...SURFACE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 14,
  },
});
