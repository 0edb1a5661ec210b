import { render, screen } from '@testing-library/react-native';
import noop from 'lodash-es/noop';
import type { ReactElement } from 'react';
import { Pressable, ScrollView, Text, TextInput, View } from 'react-native';
import { auditAccessibility } from './auditAccessibility';

const TEXT = (
  <Text maxFontSizeMultiplier={2} style={{ lineHeight: 24 }}>
    Save
  </Text>
);

function auditElement(element: ReactElement) {
  render(element);
  const violations = auditAccessibility(screen.toJSON());
  // The audit that follows every test would otherwise fail on `element`.
  screen.unmount();
  return violations;
}

it.each([
  ['button has no label', <Pressable role="button" onPress={noop} />],
  ['View "Save" has no role', <Pressable onPress={noop}>{TEXT}</Pressable>],
  ['TextInput has no label', <TextInput placeholder="Name" />],
  ['slider has no label', <View role="slider" />],
  [
    'Text "Save" can overflow a fixed height of 44',
    <View style={[{ height: 44 }]}>
      <View>{TEXT}</View>
    </View>,
  ],
  ['Text "Save" can overflow a fixed height of 20', <View style={{ maxHeight: 20 }}>{TEXT}</View>],
  ['Text "Save" can overflow a fixed height of 90', <Text style={{ height: 90 }}>Save</Text>],
])('reports: %s', (expectedViolation, element) => {
  expect(auditElement(element)).toEqual([expectedViolation]);
});

it.each([
  ['a labelled button', <Pressable role="button" aria-label="Save" onPress={noop} />],
  ['a height that fits the largest text', <View style={{ height: 48 }}>{TEXT}</View>],
  ['a minimum height', <View style={{ minHeight: 44 }}>{TEXT}</View>],
  ['text that scrolls', <ScrollView style={{ height: 44 }}>{TEXT}</ScrollView>],
  [
    'text that does not scale',
    <Text allowFontScaling={false} style={{ height: 44 }}>
      12
    </Text>,
  ],
])('accepts %s', (_description, element) => {
  expect(auditElement(element)).toEqual([]);
});
