import type { LucideIcon } from 'lucide-react-native';
import MessageCircleIcon from 'lucide-react-native/icons/message-circle';
import MessagesSquareIcon from 'lucide-react-native/icons/messages-square';
import PhoneIcon from 'lucide-react-native/icons/phone';
import type { FC } from 'react';
import {
  CONTACT_METHODS,
  type ContactMethod,
  type Listing,
} from '../../../domain/listing/listing';
import { useIntent } from '../../context/IntentContext';
import { useWording } from '../../context/LocaleContext';
import { useAction } from '../../hooks/data/useAction';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { endedText } from '../../utils/describeListing';
import { Button } from '../common/Button';
import { Row } from '../common/layout';
import { Text } from '../common/Text';

export const CONTACT_ICONS: Record<ContactMethod, LucideIcon> = {
  call: PhoneIcon,
  whatsapp: MessageCircleIcon,
  chat: MessagesSquareIcon,
};

const LOOKS = {
  call: 'secondary',
  whatsapp: 'approve',
  chat: 'primary',
} as const;

const ContactButton: FC<{ listing: Listing; method: ContactMethod }> = ({
  listing,
  method,
}) => {
  const { t } = useWording();
  const perform = useIntent();
  const reach = useAction(() =>
    perform({ type: method, listingId: listing.id, title: listing.title }),
  );
  const isNarrow = useIsNarrow();
  return (
    <Button
      grow
      small
      look={LOOKS[method]}
      icon={isNarrow ? undefined : CONTACT_ICONS[method]}
      label={t(`listing.contact.${method}`)}
      busy={reach.busy}
      onPress={reach.run}
    />
  );
};

export const ContactBar: FC<{ listing: Listing }> = ({ listing }) => {
  const { t } = useWording();
  const ended = endedText(t, listing);
  return ended ? (
    <Text type="heading" color="muted" centred>
      {ended}
    </Text>
  ) : (
    <Row>
      {CONTACT_METHODS.filter(method => listing.contact[method]).map(method => (
        <ContactButton key={method} listing={listing} method={method} />
      ))}
    </Row>
  );
};
