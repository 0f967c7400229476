import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { SectionLabel } from '@/components/SectionLabel';
import { spacing } from '@/styles/layout';

interface SummarySectionProps {
  title: string;
  /** Replaces `children` when it is given. */
  emptyMessage?: string;
  children: ReactNode;
}

/** A titled card of rows, each of which has its own horizontal padding. */
export function SummarySection({ title, emptyMessage, children }: SummarySectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <SectionLabel>{title}</SectionLabel>
      <Card style={styles.card}>
        {emptyMessage === undefined ? (
          children
        ) : (
          <AppText color="textSecondary" style={styles.emptyMessage}>
            {emptyMessage}
          </AppText>
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.xs },
  card: { paddingHorizontal: 0, paddingVertical: spacing.xs },
  emptyMessage: { padding: spacing.md },
});
