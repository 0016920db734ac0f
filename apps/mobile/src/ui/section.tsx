import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './card';
import { Text } from './text';
import { useTheme } from './theme';
import { spacing } from './tokens';

interface SectionProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** A labelled part of a screen. */
export function Section({ title, footer, children }: SectionProps) {
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <Text variant="caption" color="textSecondary" role="heading" style={styles.title}>
          {title}
        </Text>
      )}
      {children}
      {footer !== undefined && (
        <Text variant="footnote" color="textSecondary" style={styles.footer}>
          {footer}
        </Text>
      )}
    </View>
  );
}

export function Separator() {
  const { colors } = useTheme();
  return <View style={[styles.separator, { backgroundColor: colors.separator }]} />;
}

/** A section whose children are rows of one card, with separators between them. */
export function ListSection({ children, ...props }: SectionProps) {
  return (
    <Section {...props}>
      <Card style={styles.list}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={typeof row === 'object' && 'key' in row ? row.key : index}>
            {index > 0 && <Separator />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  title: { paddingHorizontal: 6, paddingTop: spacing.xs },
  footer: { paddingHorizontal: 6 },
  separator: { height: 1 },
  list: { paddingVertical: 0, gap: 0 },
});
