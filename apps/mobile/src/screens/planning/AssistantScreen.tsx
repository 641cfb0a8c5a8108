import { MAX_SEARCH_TEXT_LENGTH } from '@goreto/core';
import { useMutation } from '@tanstack/react-query';
import { t } from 'i18next';
import { useRef, useState, type ReactNode } from 'react';
import { ActivityIndicator, FlatList, StyleSheet } from 'react-native';
import {
  Banner,
  Card,
  Column,
  Header,
  HeroCard,
  IconButton,
  ListRow,
  Page,
  Row,
  ScrollBody,
  Text,
  Toolbar,
} from '../../components';
import { describeModelError } from './describeModelError';
import { colors, spacing } from '../../theme';
import { Bubble } from '../chat/Bubble';
import { Composer } from '../chat/Composer';
import { askQuestion, clearConversation, useTurns, type Turn } from './conversation';
import { ListingRow } from './ListingRow';

function TurnView({ turn }: { turn: Turn }): ReactNode {
  return (
    <Column gap="sm">
      <Bubble isOwn text={turn.question} />
      <Bubble isOwn={false} text={turn.answer ?? t('assistant.nothingFits')} />
      {turn.listings.map((listing) => (
        <Card key={listing.id} isCompact>
          <ListingRow listing={listing} />
        </Card>
      ))}
    </Column>
  );
}

function PendingTurn({ question }: { question: string }): ReactNode {
  return (
    <Column gap="md">
      <Bubble isOwn text={question} />
      <Row aria-live="polite">
        <ActivityIndicator aria-hidden color={colors.primary} />
        <Text color="secondary">{t('assistant.thinking')}</Text>
      </Row>
    </Column>
  );
}

function Starters({ onAsk }: { onAsk(question: string): void }): ReactNode {
  return (
    <ScrollBody>
      <HeroCard>
        <Text variant="title" color="inverse">
          {t('assistant.greeting')}
        </Text>
        <Text color="onForest">{t('assistant.intro')}</Text>
      </HeroCard>
      <Card gap="lg">
        {Object.values(t('assistant.starters', { returnObjects: true })).map((question) => (
          <ListRow
            key={question}
            icon="sparkles"
            tone="purple"
            title={question}
            onPress={() => onAsk(question)}
          />
        ))}
      </Card>
    </ScrollBody>
  );
}

export function AssistantScreen(): ReactNode {
  const turns = useTurns();
  const list = useRef<FlatList<Turn>>(null);
  const [text, setText] = useState('');
  const {
    mutate,
    isPending,
    error,
    variables: sentQuestion,
  } = useMutation({
    mutationFn: askQuestion,
    onMutate: () => setText(''),
    // An unanswered question returns to the box, ready to be sent again.
    onError: (_error, question) => setText(question),
  });
  const sendQuestion = (question: string): void => {
    if (isPending) return;
    mutate(question);
    list.current?.scrollToOffset({ offset: 0 });
  };
  return (
    <Page>
      <Header
        title={t('assistant.title')}
        actions={
          turns.length > 0 && (
            <IconButton
              icon="create-outline"
              label={t('assistant.newConversation')}
              onPress={clearConversation}
            />
          )
        }
      />
      {turns.length === 0 && !isPending ? (
        <Starters onAsk={sendQuestion} />
      ) : (
        <FlatList
          ref={list}
          inverted
          data={turns}
          keyExtractor={({ number }) => String(number)}
          renderItem={({ item }) => <TurnView turn={item} />}
          ListHeaderComponent={isPending ? <PendingTurn question={sentQuestion} /> : null}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.turns}
        />
      )}
      {error && (
        <Toolbar>
          <Banner tone="red" icon="alert-circle" message={describeModelError(error)} />
        </Toolbar>
      )}
      <Composer
        label={t('assistant.field')}
        text={text}
        lengthLimit={MAX_SEARCH_TEXT_LENGTH}
        suggestions={
          turns[0]?.listings.length
            ? Object.values(t('assistant.followUps', { returnObjects: true }))
            : []
        }
        isBusy={isPending}
        onChangeText={setText}
        onSend={sendQuestion}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ turns: { gap: spacing.lg, padding: spacing.lg } });
