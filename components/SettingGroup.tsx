import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { SectionLabel } from '@/components/SectionLabel';
import { spacing } from '@/styles/layout';

interface SettingGroupProps {
  title?: string;
  /** A divider is drawn between direct children. */
  children: ReactNode;
}

export function SettingGroup({ title, children }: SettingGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {title !== undefined && <SectionLabel>{title}</SectionLabel>}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  card: { paddingVertical: 0 },
});
