import type { ReactNode, Ref } from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
} from 'react-native';

type ForwardRefComponent = {
  render(props: TextProps, ref: Ref<unknown>): ReactNode;
};

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  if (props.allowFontScaling === false) return props;

  const scale = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  const scaledStyle = {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return { ...props, style: [props.style, scaledStyle] };
}

/**
 * Scales text as a device's text size setting does. react-native-web has no
 * such setting, and browser zoom ignores `maxFontSizeMultiplier`.
 */
export function simulateFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get;
  const scaleDimensions: typeof Dimensions.get = (dimension) =>
    Object.assign(getDimensions(dimension), { fontScale });
  Object.assign(Dimensions, { get: scaleDimensions });

  for (const component of [
    Text,
    TextInput,
  ] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = (props, ref) =>
      render(scaleTextProps(props, fontScale), ref);
  }
}
