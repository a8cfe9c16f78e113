import * as modifiers from '@expo/ui/swift-ui/modifiers';
import { runInNewContext } from 'node:vm';
import { createWidget } from '@/services/widget.service';
import { homeScreen, textsOf } from '../support/home-screen';
import { TEXTS, TIMELINE } from '../support/sample-timeline';

/** Those views of @expo/ui that the widget extension can draw and the layout may use. */
const VIEWS = ['Circle', 'HStack', 'RoundedRectangle', 'Spacer', 'Text', 'VStack', 'ZStack'];

/** Runs the layout's text as the extension does: alone, with only @expo/ui and JSX in scope. */
function draw(props, widgetFamily) {
  const jsx = (type, { children, ...rest }) => ({
    props: type === 'Text' ? { ...rest, text: children } : { ...rest, children },
  });
  const views = Object.fromEntries(VIEWS.map((name) => [name, name]));
  const scope = { ...modifiers, ...views, _jsx: jsx, _jsxs: jsx, _jsxDEV: jsx, _jsxFileName: '' };
  return runInNewContext(`(${homeScreen.ios.layout})`, scope)(props, { widgetFamily });
}

const firstProps = () => homeScreen.ios.timeline[0].props;

test('both sizes show the reading, the medium one with the chart, and a tap opens Today', async () => {
  await createWidget().show(TIMELINE);
  const small = draw(firstProps(), 'systemSmall');
  expect(textsOf(small)).toEqual(TEXTS.small);
  expect(textsOf(draw(firstProps(), 'systemMedium'))).toEqual([...TEXTS.small, ...TEXTS.chart]);
  expect(small.props.modifiers).toContainEqual(modifiers.widgetURL('apricate://today'));
});

test('WidgetKit gets every entry, with nothing that a property list cannot hold', async () => {
  await createWidget().show(TIMELINE);
  const { timeline } = homeScreen.ios;
  expect(timeline.map(({ timestamp }) => timestamp)).toEqual(TIMELINE.map(({ at }) => at));
  expect(JSON.stringify(timeline, (_key, value) => value ?? null)).not.toContain('null');
  expect(textsOf(draw(timeline.at(-1).props, 'systemMedium'))).toEqual(TEXTS.prompt);
});

test('a cleared widget asks to open the app, and the placeholder needs no props', async () => {
  await createWidget().clear();
  expect(homeScreen.ios.timeline).toHaveLength(1);
  expect(textsOf(draw(firstProps(), 'systemSmall'))).toEqual(TEXTS.prompt);
  expect(textsOf(draw({}, 'systemSmall'))).toEqual([]);
});
