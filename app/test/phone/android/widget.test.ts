import { createWidget } from '@/services/widget.service';
import { homeScreen, textsOf } from '../support/home-screen';
import { NOW, TEXTS, TIMELINE } from '../support/sample-timeline';

test('both widgets show the reading, the wide one with the chart, and a tap opens Today', async () => {
  jest.useFakeTimers({ now: NOW });
  const widget = createWidget();
  await widget.show(TIMELINE);
  expect(textsOf(homeScreen.android.UvNow)).toEqual(TEXTS.small);
  expect(textsOf(homeScreen.android.UvToday)).toEqual([...TEXTS.small, ...TEXTS.chart]);
  expect(homeScreen.android.UvNow.props).toMatchObject({
    clickAction: 'OPEN_URI',
    clickActionData: { uri: 'apricate://today' },
  });

  await widget.clear();
  expect(Object.values(homeScreen.android).map(textsOf)).toEqual([TEXTS.prompt, TEXTS.prompt]);
});
