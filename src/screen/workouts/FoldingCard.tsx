import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card, Icon, Text, Touchable} from '../../components';
import {space} from '../../utils/spacing';

interface FoldingCardProps {
  leading: ReactNode;
  title: string;
  caption?: string;
  /** Controls beside the heading, which show even when the card is folded. */
  actions: ReactNode;
  open: boolean;
  onToggle(): void;
  children: ReactNode;
}

/** Folded, it mounts no fields, which keeps a workout of 30 exercises light. */
const FoldingCard = ({
  leading,
  title,
  caption,
  actions,
  open,
  onToggle,
  children,
}: FoldingCardProps) => (
  <Card style={styles.card}>
    <View style={styles.heading}>
      <Touchable aria-expanded={open} onPress={onToggle} style={styles.toggle}>
        {leading}
        <View style={styles.words}>
          <View style={styles.titleLine}>
            <Text variant="bodyStrong" style={styles.title}>
              {title}
            </Text>
            <Icon
              name={open ? 'menu-up' : 'menu-down'}
              tone="muted"
              size={22}
            />
          </View>
          {caption ? (
            <Text variant="caption" tone="muted">
              {caption}
            </Text>
          ) : null}
        </View>
      </Touchable>
      {actions}
    </View>
    {open && <View style={styles.content}>{children}</View>}
  </Card>
);

export default FoldingCard;

const styles = StyleSheet.create({
  card: {paddingVertical: space.md, gap: space.xs},
  heading: {flexDirection: 'row', alignItems: 'center', marginRight: -space.md},
  toggle: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10},
  words: {flex: 1},
  titleLine: {flexDirection: 'row', alignItems: 'center'},
  title: {flexShrink: 1},
  content: {gap: space.sm, paddingBottom: space.xs},
});
