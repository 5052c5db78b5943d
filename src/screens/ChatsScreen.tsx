import { useIsFocused } from '@react-navigation/native';
import ClockIcon from 'lucide-react-native/icons/clock';
import MessagesSquareIcon from 'lucide-react-native/icons/messages-square';
import type { FC, ReactElement } from 'react';
import { type Conversation, previewOf } from '../../domain/chat/chat';
import { uniqueById } from '../../domain/collections';
import { QUERIES } from '../../domain/data/queries';
import { MembersOnly } from '../components/account/MembersOnly';
import { ChatRow } from '../components/chat/ChatRow';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { Header } from '../components/common/Header';
import { Menu } from '../components/common/Menu';
import { PagedList } from '../components/common/PagedList';
import { Screen } from '../components/common/Screen';
import { useWording } from '../context/LocaleContext';
import { useLiveList } from '../hooks/data/useLive';
import { useStored } from '../hooks/data/useStored';
import { useHomeCategory } from '../hooks/search/useHomeCategory';
import { useGo } from '../hooks/useGo';
import { outboxStore } from '../services/storage/stores';
import { isolate } from '../utils/bidi';

const renderChat = (chat: Conversation): ReactElement => (
  <ChatRow chat={chat} />
);

const ChatList: FC<{ userId: string }> = ({ userId }) => {
  const { t } = useWording();
  const go = useGo();
  const [category] = useHomeCategory();
  const chats = useLiveList(QUERIES.chatsOf(userId), useIsFocused());
  // A chat whose first message is still on the phone has no row yet.
  const unsent = uniqueById(
    (useStored(outboxStore(userId)) ?? []).map(message => ({
      ...message,
      id: message.conversationId,
    })),
  );

  return (
    <PagedList
      list={chats}
      renderItem={renderChat}
      skeleton={[86, 86, 86, 86]}
      header={
        unsent.length > 0 ? (
          <Menu
            title={t('chat.unsent')}
            items={unsent.map(({ id, text }) => ({
              label: isolate(previewOf(text)),
              icon: ClockIcon,
              onPress: () => go.to('Chat', { id }),
            }))}
          />
        ) : null
      }
      empty={
        <EmptyState
          icon={MessagesSquareIcon}
          title={t('chat.emptyTitle')}
          body={t('chat.emptyBody')}
        >
          <Button
            label={t('common.browse')}
            onPress={() => go.to('Results', { category })}
          />
        </EmptyState>
      }
    />
  );
};

export const ChatsScreen: FC = () => {
  const { t } = useWording();
  return (
    <Screen header={<Header root title={t('home.tabs.Chats')} />}>
      <MembersOnly icon={MessagesSquareIcon} body={t('chat.emptyBody')}>
        {({ id }) => <ChatList userId={id} />}
      </MembersOnly>
    </Screen>
  );
};
