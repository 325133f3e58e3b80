import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { colors } from '../../src/styles/tokens';
import { createMemoryStorage } from '../support/memoryStorage';
import { buildActiveSnapshot, buildTimeline } from '../support/widgetBuilders';
import { readWidget, startWidgetService, widgetHost } from '../support/widgetHost';
import { listNodes } from '../support/widgetTree';

let storage;
let service;
const readNodes = async (size, environment) => listNodes(await widgetHost.readTree(size, environment));

beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  storage = createMemoryStorage();
  service = startWidgetService(storage);
  await service.updateWidget(buildTimeline(buildActiveSnapshot({ balanceLabel: '25' })));
});

afterEach(() => console.warn.mockRestore());

if (Platform.OS === 'ios') {
  describe('iOS widget', () => {
    const readModifiers = async (size, environment) =>
      (await readNodes(size, environment)).flatMap(({ props }) => props.modifiers ?? []);

    it('uses only the colours of the design tokens', async () => {
      const opaqueColors = JSON.stringify(await readModifiers('large')).match(/#[0-9A-F]{6}\b/g);

      expect(Object.values(colors)).toEqual(expect.arrayContaining(opaqueColors));
    });

    it('loads the mark from a file in the app group', async () => {
      const { props } = (await readNodes('small')).find(({ type }) => type === 'ImageView');

      expect(props.uiImage).toBe('file:///app-group/ExpoWidgets/widget-mark.png');
      expect(new File(props.uiImage).exists).toBe(true);
    });

    it('updates when the mark cannot be copied', async () => {
      jest.spyOn(Asset, 'loadAsync').mockRejectedValueOnce(new Error('Disk full'));

      await startWidgetService(storage).updateWidget(buildTimeline(buildActiveSnapshot({ balanceLabel: '12' })));

      expect((await readWidget('small')).texts).toContain('12');
    });

    it('draws both links translucent on a tinted Home Screen', async () => {
      const modifiers = await readModifiers('medium', { widgetRenderingMode: 'accented' });

      const fills = modifiers.filter(({ $type }) => $type === 'background').map(({ style }) => style.color);
      expect(fills).toEqual(Array(2).fill(`${colors.text}26`));
    });

    it('draws its own margins and background on iOS 16', async () => {
      const { props } = await widgetHost.readTree('small', { widgetContentMargins: undefined });

      expect(props.modifiers.map(({ $type }) => $type)).toEqual(expect.arrayContaining(['padding', 'background']));
    });
  });
} else {
  describe('Android widget', () => {
    const readFontSize = async (text) =>
      (await readNodes('medium')).find(({ props }) => props.text === text).props.fontSize;

    it('shrinks a long balance', async () => {
      const regularFontSize = await readFontSize('25');

      await service.updateWidget(buildTimeline(buildActiveSnapshot({ balanceLabel: '1,234.25' })));

      expect(await readFontSize('1,234.25')).toBeLessThan(regularFontSize);
    });

    it('draws a newly added widget from storage', async () => {
      widgetHost.clearWidgets();
      startWidgetService(storage);

      expect((await readWidget('small')).texts).toContain('25');
    });

    it('keeps its content when storage cannot be read', async () => {
      startWidgetService({ getItem: () => Promise.reject(new Error('Keystore unavailable')) });

      await widgetHost.runPeriodicUpdate();

      expect((await readWidget('small')).texts).toContain('25');
    });

    it('rejects an update that cannot be stored', async () => {
      jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('Disk full'));

      await expect(service.updateWidget(buildTimeline(buildActiveSnapshot()))).rejects.toThrow('Disk full');
    });

    it('removes the balance at sign-out when storage cannot be written', async () => {
      jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('Disk full'));

      await Promise.allSettled([service.updateWidget(buildTimeline({ status: 'signedOut' }))]);

      expect((await readWidget('small')).texts).not.toContain('25');
    });

    it('does not restore the balance from a storage read that began before sign-out', async () => {
      const { getItem } = storage;
      storage.getItem = async (name) => {
        const staleValue = await getItem(name);
        await service.updateWidget(buildTimeline({ status: 'signedOut' }));
        return staleValue;
      };

      await widgetHost.runPeriodicUpdate();

      expect((await readWidget('small')).texts).not.toContain('25');
    });
  });
}
