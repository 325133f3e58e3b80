import { render, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { Linking, Platform } from 'react-native';
import NativeWebViewModule from 'react-native-webview/lib/NativeRNCWebViewModule';

import PdfRendererView from '../../src/services/PdfRendererView';

// The library's JavaScript runs unchanged, over a mock of its native module.
jest.mock('react-native-webview/lib/NativeRNCWebViewModule', () => ({ shouldStartLoadWithLockIdentifier: jest.fn() }));
jest.mock('../../assets/generated/pdfViewer.html', () => 1);
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///pdfViewer.html' }) }) },
}));
jest.mock('expo-file-system', () => ({ File: jest.fn((uri) => ({ text: async () => `Contents of ${uri}` })) }));

async function renderView() {
  const callbacks = { onMessage: jest.fn(), onTerminate: jest.fn() };
  render(<PdfRendererView {...callbacks} />);
  const nativeView = await waitFor(() => screen.UNSAFE_getByType('RNCWebView'));
  return { ...callbacks, nativeProps: nativeView.props };
}

describe('PdfRendererView', () => {
  it('loads the text of the bundled page under an origin that cannot resolve', async () => {
    const { nativeProps } = await renderView();

    expect(nativeProps.newSource).toEqual({
      html: 'Contents of file:///pdfViewer.html',
      baseUrl: 'https://pdf-renderer.invalid/',
    });
  });

  it.each([
    ['https://pdf-renderer.invalid/', true],
    ['https://other.invalid/', false],
    ['tel:+12125550140', false],
  ])('answers a navigation to %s with %s', async (url, isAllowed) => {
    const { nativeProps } = await renderView();

    nativeProps.onShouldStartLoadWithRequest({ nativeEvent: { url, lockIdentifier: 7 } });

    expect(NativeWebViewModule.shouldStartLoadWithLockIdentifier).toHaveBeenLastCalledWith(isAllowed, 7);
  });

  it.each(['https://other.invalid/', 'tel:+12125550140'])('opens no other app for %s', async (url) => {
    const { nativeProps } = await renderView();

    nativeProps.onShouldStartLoadWithRequest({ nativeEvent: { url, lockIdentifier: 7 } });

    expect(Linking.canOpenURL).not.toHaveBeenCalled();
  });

  it('passes on the text of a message from the page', async () => {
    const { nativeProps, onMessage } = await renderView();

    nativeProps.onMessage({ nativeEvent: { data: '{"type":"ready"}' } });

    expect(onMessage).toHaveBeenCalledWith('{"type":"ready"}');
  });

  it('reports a killed content process', async () => {
    const { nativeProps, onTerminate } = await renderView();
    const eventName = Platform.select({ ios: 'onContentProcessDidTerminate', android: 'onRenderProcessGone' });

    nativeProps[eventName]({ nativeEvent: {} });

    expect(onTerminate).toHaveBeenCalledTimes(1);
  });

  it('reports an unreadable page asset as a termination', async () => {
    File.mockImplementationOnce(() => ({ text: () => Promise.reject(new Error('File not found')) }));
    const onTerminate = jest.fn();

    render(<PdfRendererView onMessage={jest.fn()} onTerminate={onTerminate} />);

    await waitFor(() => expect(onTerminate).toHaveBeenCalledTimes(1));
  });
});
