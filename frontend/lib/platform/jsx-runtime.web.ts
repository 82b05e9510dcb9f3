/**
 * Takes the place of NativeWind's JSX runtime on the web, where a class name only has to reach the DOM.
 * NativeWind's own loads all of react-native-web at start, and wraps each element in one more component.
 */
import { createElement as plainElement, type ElementType, type Key, type ReactNode } from 'react';
import { jsxDEV as plainDev } from 'react/jsx-dev-runtime';
import { jsx as plain, jsxs as plainStatic } from 'react/jsx-runtime';
import { Pressable, ScrollView, Text, TextInput, View } from 'react-native';

export { Fragment } from 'react/jsx-runtime';

interface Props {
  className?: string;
  style?: unknown;
  contentContainerClassName?: string;
  contentContainerStyle?: unknown;
}

const TAKES_CLASSES = new Set<unknown>([Pressable, ScrollView, Text, TextInput, View]);

/** react-native-web caches by identity, so the same names give the same object. */
const classStyles = new Map<string, object>();

function withClasses(style: unknown, names: string | undefined): unknown {
  if (!names) return style;
  let classes = classStyles.get(names);
  if (!classes) classStyles.set(names, (classes = { $$css: true, [names]: names }));
  return style ? [style, classes] : classes;
}

function styled(type: ElementType, props: Props): Props {
  if (!(props.className || props.contentContainerClassName) || !TAKES_CLASSES.has(type)) return props;
  const { className, contentContainerClassName, ...rest } = props;
  rest.style = withClasses(rest.style, className);
  if (contentContainerClassName)
    rest.contentContainerStyle = withClasses(rest.contentContainerStyle, contentContainerClassName);
  return rest;
}

export const jsx = (type: ElementType, props: Props, key?: Key) => plain(type, styled(type, props), key);

export const jsxs = (type: ElementType, props: Props, key?: Key) =>
  plainStatic(type, styled(type, props), key);

/** What JSX compiles to where a `key` follows a spread. */
export const createElement = (type: ElementType, props: Props, ...children: ReactNode[]) =>
  plainElement(type, styled(type, props), ...children);

export const jsxDEV = (type: ElementType, props: Props, key: Key | undefined, isStatic: boolean) =>
  plainDev(type, styled(type, props), key, isStatic);
