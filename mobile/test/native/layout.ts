import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { loadYoga } from 'yoga-layout/load';

// A browser lays the app out by CSS, and a phone by Yoga, which differs from it.

const PHONE = { width: 360, height: 640 };
const loading = loadYoga();

const KEYWORDS = {
  alignContent: ['AlignContent', 'ALIGN'],
  alignItems: ['AlignItems', 'ALIGN'],
  alignSelf: ['AlignSelf', 'ALIGN'],
  display: ['Display', 'DISPLAY'],
  flexDirection: ['FlexDirection', 'FLEX_DIRECTION'],
  flexWrap: ['FlexWrap', 'WRAP'],
  justifyContent: ['JustifyContent', 'JUSTIFY'],
  overflow: ['Overflow', 'OVERFLOW'],
  position: ['PositionType', 'POSITION_TYPE'],
};

const capitalised = (word) => word[0].toUpperCase() + word.slice(1);

function applyStyle(Yoga, node, name, value) {
  const constant = (family, word = 'all') =>
    Yoga[`${family}_${word.replace('-', '_').toUpperCase()}`];
  const [, box, side] =
    /^(margin|padding)(\w+)?$/.exec(name) ?? /^(border)(\w+)?Width$/.exec(name) ?? [];
  const inset = /^(?:(top|left|bottom|right|start|end)|inset)$/.exec(name);
  const gap = /^(row|column)?gap$/i.exec(name);

  if (name in KEYWORDS) node[`set${KEYWORDS[name][0]}`](constant(KEYWORDS[name][1], value));
  else if (box) node[`set${capitalised(box)}`](constant('EDGE', side), value);
  else if (inset) node.setPosition(constant('EDGE', inset[1]), value);
  else if (gap) node.setGap(constant('GUTTER', gap[1]), value);
  else if (name === 'aspectRatio') node.setAspectRatio(parseFloat(value));
  else node[`set${capitalised(name)}`]?.(value);
}

const wordsOf = (view) => (typeof view === 'string' ? view : view.children.map(wordsOf).join(''));

/** There are no fonts here, so every letter is half as wide as it is high. */
function measureText(view, { fontSize = 14, lineHeight = fontSize }, room) {
  const length = [...wordsOf(view)].length * (fontSize / 2);
  const width = room < length ? Math.max(room, 1) : length;
  return { width, height: lineHeight * (Math.ceil(length / width) || 1) };
}

function build(Yoga, config, view) {
  const node = Yoga.Node.create(config);
  const style = StyleSheet.flatten([
    // These mocks leave out the styles that the real components give themselves.
    view.type === 'KeyboardProvider' && { flex: 1 },
    view.type === 'RCTScrollView' && { flexGrow: 1, flexShrink: 1, overflow: 'scroll' },
    view.props.horizontal && { flexDirection: 'row' },
    view.type === 'View' &&
      view.parent?.type === 'RCTScrollView' &&
      view.parent.props.contentContainerStyle,
    view.props.style,
  ]);
  for (const [name, value] of Object.entries(style))
    if (value !== undefined && value !== null) applyStyle(Yoga, node, name, value);

  const isText = view.type === 'Text' || view.type === 'TextInput';
  if (isText) node.setMeasureFunc((room) => measureText(view, style, room));
  const children = isText ? [] : view.children.map((child) => build(Yoga, config, child));
  children.forEach((child, index) => node.insertChild(child.node, index));
  return { view, node, children, isGone: style.display === 'none' };
}

/** `sight` is the part of the parent that can be seen, or scrolled to. */
function boxesOf({ view, node, children, isGone }, sight) {
  if (isGone) return [];
  const { left: x, top: y, width, height } = node.getComputedLayout();
  const inner = {
    left: sight.left - x,
    right: sight.right - x,
    top: sight.top - y,
    bottom: sight.bottom - y,
  };
  const isInSight =
    height > 0 &&
    inner.left <= 0 &&
    inner.top <= 0 &&
    inner.right >= width &&
    inner.bottom >= height;
  if (view.type === 'RCTScrollView')
    inner[view.props.horizontal ? 'right' : 'bottom'] = isInSight ? Infinity : 0;
  const box = { view, isInSight, layout: { x, y, width, height } };
  return [box, ...children.flatMap((child) => boxesOf(child, inner))];
}

/** Where each mounted view would lie on a small phone. */
export async function measureViews() {
  const Yoga = await loading;
  const config = Yoga.Config.create();
  config.setErrata(Yoga.ERRATA_ALL);
  const root = build(Yoga, config, screen.container);
  root.node.calculateLayout(PHONE.width, PHONE.height);
  const boxes = boxesOf(root, { left: 0, top: 0, right: PHONE.width, bottom: PHONE.height });
  root.node.freeRecursive();
  return boxes;
}

/** The texts that have been squeezed to nothing or pushed off the screen. */
export const textsOutOfSight = async () =>
  (await measureViews()).flatMap(({ view, isInSight }) =>
    view.type === 'Text' && !isInSight ? wordsOf(view) : [],
  );
