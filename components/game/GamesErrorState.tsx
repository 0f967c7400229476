import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ErrorState } from '@/components/ErrorState';
import { Icon } from '@/components/Icon';
import { spacing } from '@/styles/layout';

const TITLE = "Couldn't load your games";

interface GamesErrorStateProps {
  /** One row, for a screen that has other content. */
  isCompact: boolean;
  onRetry: () => void;
}

/** Reports that finished games could not be read. */
export function GamesErrorState({ isCompact, onRetry }: GamesErrorStateProps): ReactElement {
  if (!isCompact) return <ErrorState title={TITLE} message="They are still saved." onRetry={onRetry} />;
  return (
    <Card style={styles.card}>
      <Icon name="warning-outline" color="stopped" />
      <AppText style={styles.title}>{TITLE}</AppText>
      <Button label="Retry" tone="secondary" size="compact" onPress={onRetry} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginTop: spacing.sm },
  title: { flex: 1 },
});
