import type { screen } from '@testing-library/react-native';
import { StyleSheet, type TextProps } from 'react-native';

type RenderedTree = ReturnType<typeof screen.toJSON>;

interface HostElement {
  type: string;
  props: TextProps & Record<string, unknown>;
  children: (HostElement | string)[] | null;
}

interface Ancestry {
  isHidden: boolean;
  /** The smallest fixed height among the ancestors, or Infinity. */
  heightLimit: number;
}

const DEFAULT_FONT_SIZE = 14;
const LINE_HEIGHT_RATIO = 1.3;
const HANDLER_PROPS = ['onClick', 'onPress', 'onAccessibilityAction'];
const CONTROL_ROLES = [
  'adjustable',
  'button',
  'checkbox',
  'link',
  'radio',
  'slider',
  'switch',
  'tab',
];

function getText(node: HostElement | string): string {
  return typeof node === 'string' ? node : (node.children ?? []).map(getText).join('');
}

/** Without a label, a screen reader announces the text inside the element. */
function getLabel(element: HostElement): string {
  const { props } = element;
  return String(props['aria-label'] ?? props.accessibilityLabel ?? getText(element)).trim();
}

function listControlViolations(element: HostElement): string[] {
  const { type, props } = element;
  const role = props.role ?? props.accessibilityRole;
  // A text input has its role from the platform.
  const isTextInput = type === 'TextInput';
  const hasHandler = HANDLER_PROPS.some(name => props[name]);
  const isControl = isTextInput || hasHandler || CONTROL_ROLES.includes(String(role));
  if (!isControl || props.accessible === false) return [];

  const label = getLabel(element);
  if (label === '') return [`${role ?? type} has no label`];
  return role || isTextInput ? [] : [`${type} "${label}" has no role`];
}

function getHeightLimit({ type, props }: HostElement, inheritedLimit: number): number {
  const isVerticalScrollView = type === 'RCTScrollView' && !props.horizontal;
  // FlashList gives each cell an `index`, and derives its heights from the measured content.
  if (isVerticalScrollView || 'index' in props) return Infinity;
  const { height, maxHeight } = StyleSheet.flatten([props.style]);
  // Jest performs no layout, so a height that follows the available space is 0.
  const limits = [height, maxHeight].filter(value => typeof value === 'number').filter(Boolean);
  return Math.min(inheritedLimit, ...limits);
}

/** Returns the height at the largest text size. Without a line limit, each word may wrap. */
function getMaxTextHeight(element: HostElement): number {
  const { props } = element;
  const { fontSize = DEFAULT_FONT_SIZE, lineHeight = fontSize * LINE_HEIGHT_RATIO } =
    StyleSheet.flatten([props.style]);
  const lineCount = props.numberOfLines || getText(element).split(' ').length;
  return lineCount * lineHeight * (props.maxFontSizeMultiplier || Infinity);
}

function listTextViolations(element: HostElement, heightLimit: number): string[] {
  const isScalable = element.props.allowFontScaling !== false;
  if (!isScalable || getMaxTextHeight(element) <= heightLimit) return [];
  return [`${element.type} "${getLabel(element)}" can overflow a fixed height of ${heightLimit}`];
}

function listViolations(element: HostElement | string, ancestry: Ancestry): string[] {
  if (typeof element === 'string') return [];
  const { type, props, children } = element;
  const isText = type === 'Text' || type === 'TextInput';
  const isHidden = ancestry.isHidden || props['aria-hidden'] === true;
  const heightLimit = getHeightLimit(element, ancestry.heightLimit);
  const childAncestry = { isHidden, heightLimit: isText ? Infinity : heightLimit };
  return [
    ...(isHidden ? [] : listControlViolations(element)),
    ...(isText ? listTextViolations(element, heightLimit) : []),
    ...(children ?? []).flatMap(child => listViolations(child, childAncestry)),
  ];
}

/**
 * Returns a message for each control in `tree` without a role or a label, and for each text that
 * can outgrow a container of fixed height. `tree` is the result of `screen.toJSON()`.
 */
export function auditAccessibility(tree: RenderedTree): string[] {
  return [tree ?? []]
    .flat()
    .flatMap(root => listViolations(root, { isHidden: false, heightLimit: Infinity }));
}
