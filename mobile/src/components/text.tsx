import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { colors, fontScaleCap, type, type Tone } from '@/theme/tokens';

export type TextPreset = keyof typeof type;

interface TextProps extends NativeTextProps {
  preset?: TextPreset;
  tone?: Tone;
}

const presets = StyleSheet.create(type);
const quietPresets: TextPreset[] = ['quiet', 'label', 'small'];

export function Text({ preset = 'body', tone, style, ...props }: TextProps): ReactElement {
  const color = colors[tone ?? (quietPresets.includes(preset) ? 'quiet' : 'text')];
  const cap = type[preset].fontSize > type.row.fontSize ? fontScaleCap.large : fontScaleCap.text;
  return <NativeText maxFontSizeMultiplier={cap} style={[presets[preset], { color }, style]} {...props} />;
}
