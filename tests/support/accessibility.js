import { screen } from '@testing-library/react-native';

const INPUT_TYPES = ['TextInput', 'RCTSwitch', 'AndroidSwitch'];

function isControl({ type, props }) {
  return (
    typeof type === 'string' &&
    (INPUT_TYPES.includes(type) || (props.accessible !== false && Boolean(props.onClick ?? props.onPress)))
  );
}

function hasName(node) {
  if (typeof node === 'string') {
    return node.trim() !== '';
  }
  const { props, children } = node;
  return !props['aria-hidden'] && (Boolean(props['aria-label'] ?? props.accessibilityLabel) || children.some(hasName));
}

function describePath(node) {
  return node ? [...describePath(node.parent), node.type.name].filter(Boolean) : [];
}

/** Returns the innermost component names around each control that a screen reader could not name. */
export function listUnnamedControls() {
  return screen.UNSAFE_root.findAll((node) => isControl(node) && !hasName(node)).map((node) =>
    describePath(node).slice(-6).join(' > '),
  );
}

/** The user actions call this, so it checks every screen and sheet that any test reaches. */
export function expectNamedControls() {
  expect(listUnnamedControls()).toEqual([]);
}
