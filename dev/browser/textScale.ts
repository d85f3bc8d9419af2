import type { ReactNode, Ref } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

type ForwardRefComponent = { render: (props: TextProps, ref: Ref<unknown>) => ReactNode };

function isForwardRefComponent(component: object): component is ForwardRefComponent {
  return 'render' in component;
}

function scaleTextProps(props: TextProps, textScale: number): TextProps {
  const scale =
    props.allowFontScaling === false ? 1 : Math.min(textScale, props.maxFontSizeMultiplier ?? textScale);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  const scaledStyle = {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return { ...props, style: [props.style, scaledStyle] };
}

/** react-native-web has no font scale, so its text components are wrapped to apply one as a phone does. */
export function emulateTextScale(textScale: number): void {
  if (textScale === 1) return;

  const textComponents: object[] = [Text, TextInput];
  for (const component of textComponents.filter(isForwardRefComponent)) {
    const { render } = component;
    component.render = (props, ref) => render(scaleTextProps(props, textScale), ref);
  }
  Dimensions.get('window').fontScale = textScale;
}
