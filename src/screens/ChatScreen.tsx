import LockIcon from 'lucide-react-native/icons/lock';
import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { isMember, type User } from '../../domain/account/user';
import { MembersOnly } from '../components/account/MembersOnly';
import { Composer } from '../components/chat/Composer';
import { PinnedListing } from '../components/chat/PinnedListing';
import { Transcript } from '../components/chat/Transcript';
import { Banner } from '../components/common/Banner';
import { Header } from '../components/common/Header';
import { Footer, Screen } from '../components/common/Screen';
import { Touchable } from '../components/common/Touchable';
import { PersonName } from '../components/trust/Person';
import { PersonMenu } from '../components/trust/PersonMenu';
import { TOUCH } from '../constants/theme';
import { useWording } from '../context/LocaleContext';
import { useAccount } from '../hooks/account/useAccount';
import { useChat } from '../hooks/chat/useChat';
import { useGo } from '../hooks/useGo';
import type { ScreenProps } from '../navigation/routes';

const ChatRoom: FC<{ id: string; user: User }> = ({ id, user }) => {
  const { t } = useWording();
  const go = useGo();
  const chat = useChat(id, user);
  const { otherId, card, closedBy } = chat;
  return (
    <Screen
      header={
        <Header>
          {otherId ? (
            <>
              <Touchable
                role="link"
                onPress={() => go.to('Seller', { id: otherId })}
                style={styles.person}
              >
                <PersonName userId={otherId} type="heading" />
              </Touchable>
              <PersonMenu userId={otherId} />
            </>
          ) : null}
        </Header>
      }
    >
      {card ? <PinnedListing card={card} isLive={chat.isLive} /> : null}
      <Transcript chat={chat} />
      {closedBy ? (
        <Footer>
          <Banner
            tone="muted"
            icon={LockIcon}
            title={t('chat.readOnly')}
            body={t(`errors.${closedBy}`)}
          />
        </Footer>
      ) : (
        <Composer chat={chat} />
      )}
    </Screen>
  );
};

export const ChatScreen: FC<ScreenProps<'Chat'>> = ({ route }) => {
  const { t } = useWording();
  const account = useAccount();
  return isMember(account) ? (
    <ChatRoom id={route.params.id} user={account} />
  ) : (
    <Screen header={t('home.tabs.Chats')}>
      <MembersOnly>{() => null}</MembersOnly>
    </Screen>
  );
};

const styles = StyleSheet.create({
  person: { flex: 1, justifyContent: 'center', minHeight: TOUCH },
});
