import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import type { FC } from 'react';
import {
  checkGrounds,
  type Grounds,
  type Reason,
} from '../../../domain/moderation/verdict';
import { useWording } from '../../context/LocaleContext';
import { type Form, useForm } from '../../hooks/useForm';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { ChoiceCard } from '../common/ChoiceCard';
import { FieldFrame } from '../common/FieldFrame';
import { Column } from '../common/layout';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { TextField } from '../common/TextField';

export type GroundsForm = Form<{ reason: Reason | null; note: string }>;

export const useGroundsForm = (
  onValid: (grounds: Grounds) => void,
): GroundsForm => useForm({ reason: null, note: '' }, checkGrounds, onValid);

export const GroundsFields: FC<{
  form: GroundsForm;
  reasons: readonly Reason[];
}> = ({ form, reasons }) => {
  const { t } = useWording();
  return (
    <>
      <FieldFrame label={t('trust.reason')} error={form.errorOf('reason')}>
        <Column gap={8} role="radiogroup" aria-label={t('trust.reason')}>
          {reasons.map(reason => (
            <ChoiceCard
              key={reason}
              label={t(`reasons.${reason}`)}
              selected={form.values.reason === reason}
              onPress={() => form.set({ reason })}
            />
          ))}
        </Column>
      </FieldFrame>
      <TextField
        {...form.text('note')}
        label={t('trust.note')}
        optional
        multiline
      />
    </>
  );
};

export interface GroundsSheetProps {
  action: string;
  reasons: readonly Reason[];
  onChoose(grounds: Grounds): void;
  onClose(): void;
}

export const GroundsSheet: FC<GroundsSheetProps> = ({
  action,
  reasons,
  onChoose,
  onClose,
}) => {
  const form = useGroundsForm(grounds => {
    onClose();
    onChoose(grounds);
  });
  return (
    <Sheet
      tall
      title={action}
      onClose={onClose}
      footer={
        <Button
          grow
          look="danger"
          label={action}
          disabled={!form.values.reason}
          onPress={form.submit}
        />
      }
    >
      <GroundsFields form={form} reasons={reasons} />
    </Sheet>
  );
};

/** Why a moderator said no, in the reader's language, with the note as it was written. */
export const GroundsBanner: FC<{
  title: string;
  reason: Reason | null;
  note: string;
}> = ({ title, reason, note }) => {
  const { t } = useWording();
  return reason ? (
    <Banner
      tone="bad"
      icon={CircleAlertIcon}
      title={title}
      body={t(`reasons.${reason}`)}
    >
      {note ? (
        <Text type="small" own>
          {note}
        </Text>
      ) : null}
    </Banner>
  ) : null;
};
