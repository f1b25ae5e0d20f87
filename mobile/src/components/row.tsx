import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, size, space, type Tone } from '@/theme/tokens';
import { Icon, type IconName } from './icon';
import { flex } from './stack';
import { Text } from './text';
import { Touchable } from './touchable';

interface RowTextProps {
  title: string;
  detail?: string;
  tone?: Tone;
}

function RowText({ title, detail, tone }: RowTextProps): ReactElement {
  return (
    <View style={flex.fill}>
      <Text preset="row" tone={tone}>
        {title}
      </Text>
      {detail ? <Text preset="quiet">{detail}</Text> : null}
    </View>
  );
}

interface RowProps extends RowTextProps {
  onPress?: () => void;
  /** Defaults to all the text in the row. */
  accessibleName?: string;
  /** At the end: `forward` for a row that opens a screen, `lock` for a paid one. */
  icon?: IconName;
  isDisabled?: boolean;
  /** At the end, before the icon. A control goes only in a row that has no `onPress`. */
  children?: ReactNode;
}

/** One line of a card. */
export function Row({
  onPress,
  accessibleName,
  icon,
  isDisabled,
  children,
  ...text
}: RowProps): ReactElement {
  const content = (
    <>
      <RowText {...text} />
      {children}
      {icon && <Icon name={icon} tone="quiet" isSmall={icon !== 'forward'} />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable aria-label={accessibleName} disabled={isDisabled} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

interface CheckedRowProps extends RowTextProps {
  isOn: boolean;
  isDisabled?: boolean;
}

export function SwitchRow(props: CheckedRowProps & { onChange: (isOn: boolean) => void }): ReactElement {
  const { isOn, isDisabled, onChange, ...text } = props;
  return (
    <Touchable
      role="switch"
      aria-label={text.title}
      aria-checked={isOn}
      accessibilityHint={text.detail}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <RowText {...text} />
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

/** One of several choices, too long for a segmented control. */
export function RadioRow({
  isOn,
  isDisabled,
  onPress,
  ...text
}: CheckedRowProps & { onPress: () => void }): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      <RowText {...text} />
      {isOn && <Icon name="check" tone="action" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.inline,
    minHeight: size.row,
    paddingVertical: space.related,
  },
  track: {
    ...size.switchTrack,
    justifyContent: 'center',
    paddingHorizontal: (size.switchTrack.height - size.switchThumb) / 2,
    borderRadius: radius.round,
    backgroundColor: colors.switchOff,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.action },
  thumb: {
    width: size.switchThumb,
    height: size.switchThumb,
    borderRadius: radius.round,
    backgroundColor: colors.text,
  },
});
