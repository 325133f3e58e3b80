import { screen, waitFor } from '@testing-library/react-native';

import { openPdfViewer, performGesture } from '../support/renderPdfViewer';
import { expectText, fillField, pressButton, pressControl } from '../support/userActions';

const PAGE_CENTRE = { x: 216, y: 250 };
const STROKE = { id: 'stroke', type: 'pen', pageNumber: 1, color: '#000000', width: 0.01, points: [[0.5, 0.5]] };
const NOTE = { id: 'note', type: 'note', pageNumber: 1, point: [0.2, 0.2], text: 'Check the rate' };
// A tap's first event is its beginning, and its second is its activation.
const TAP_EVENTS = [PAGE_CENTRE, PAGE_CENTRE];
const DRAG_EVENTS = [PAGE_CENTRE, { x: 316, y: 400 }];

const openWithMarks = (marks) => openPdfViewer({ loadMarkup: async () => JSON.stringify({ version: 1, marks }) });

function expectSavedMarks(saveMarkup, marks) {
  return waitFor(() => expect(JSON.parse(saveMarkup.mock.lastCall[0])).toMatchObject({ version: 1, marks }));
}

describe('PdfViewer strokes', () => {
  it.each(['Pen', 'Highlighter'])('saves a %s stroke in page coordinates', async (label) => {
    const { saveMarkup } = await openPdfViewer();

    await pressButton(label);
    await performGesture('markup-drag', DRAG_EVENTS);

    const points = expect.arrayContaining([
      [0.5, 0.5],
      [0.75, 0.8],
    ]);
    await expectSavedMarks(saveMarkup, [{ type: label.toLowerCase(), pageNumber: 1, points }]);
  });

  it('draws with the chosen colour and thickness', async () => {
    const { saveMarkup } = await openPdfViewer();
    await pressButton('Pen');
    await pressButton('Pen');

    await pressControl('radio', 'Blue');
    await screen.findByRole('radio', { name: 'Blue', checked: true });
    await pressControl('radio', 'Bold');
    await pressButton('Done');
    await performGesture('markup-drag', DRAG_EVENTS);

    await expectSavedMarks(saveMarkup, [{ color: '#2563C9', width: 0.012 }]);
  });

  it('discards a stroke when a second finger joins it', async () => {
    const { saveMarkup } = await openPdfViewer();

    await pressButton('Pen');
    await performGesture('markup-drag', [
      ...DRAG_EVENTS,
      { numberOfPointers: 2 },
      { ...PAGE_CENTRE, numberOfPointers: 1 },
    ]);

    expect(saveMarkup).not.toHaveBeenCalled();
  });

  it('erases only the touched stroke of the current page', async () => {
    const otherMarks = [
      NOTE,
      { ...STROKE, id: 'distant', points: [[0.1, 0.1]] },
      { ...STROKE, id: 'next', pageNumber: 2 },
    ];
    const { saveMarkup } = await openWithMarks([STROKE, ...otherMarks]);

    await pressButton('Eraser');
    await performGesture('markup-drag', DRAG_EVENTS);

    await expectSavedMarks(saveMarkup, otherMarks);
  });

  it('restores an erased stroke on Undo', async () => {
    await openWithMarks([STROKE]);
    await pressButton('Eraser');
    await performGesture('markup-tap', TAP_EVENTS);
    expect(screen.queryByTestId('pen-stroke')).toBeNull();

    await pressButton('Undo');

    expect(screen.getByTestId('pen-stroke')).toBeOnTheScreen();
  });
});

describe('PdfViewer notes', () => {
  it.each(['Save note', 'Close'])('saves a new note at the tapped point on %s', async (buttonName) => {
    const { saveMarkup } = await openPdfViewer();
    await pressButton('Note');

    await performGesture('markup-tap', TAP_EVENTS);
    await fillField('Your note', 'Ask about taxi time');
    await pressButton(buttonName);

    await expectSavedMarks(saveMarkup, [{ type: 'note', point: [0.5, 0.5], text: 'Ask about taxi time' }]);
  });

  it('keeps an overlong note open with its error', async () => {
    await openWithMarks([NOTE]);
    await pressButton('Note: Check the rate');

    await fillField('Your note', 'a'.repeat(4001));
    await pressButton('Close');

    await expectText('Use at most 4,000 characters.');
    expect(await screen.findByLabelText('Your note')).toHaveDisplayValue('a'.repeat(4001));
  });

  it('deletes a note from its sheet', async () => {
    const { saveMarkup } = await openWithMarks([NOTE, STROKE]);

    await pressButton('Note: Check the rate');
    await pressButton('Delete note');

    await expectSavedMarks(saveMarkup, [STROKE]);
  });
});

describe('PdfViewer markup storage', () => {
  it('disables the tools until a failed load is retried', async () => {
    await openPdfViewer({
      loadMarkup: jest.fn().mockRejectedValueOnce(new Error('Read failed')).mockResolvedValue(null),
    });
    expect(screen.getByRole('button', { name: 'Pen' })).toBeDisabled();

    await pressButton('Retry loading markup');

    expect(await screen.findByRole('button', { name: 'Pen', disabled: false })).toBeOnTheScreen();
  });

  it('reports a failed save to its screen', async () => {
    const saveMarkup = jest.fn().mockRejectedValue(new Error('Disk full'));
    const { onSaveFailureChange } = await openPdfViewer({ saveMarkup });
    await pressButton('Pen');

    await performGesture('markup-drag', DRAG_EVENTS);

    await waitFor(() => expect(onSaveFailureChange).toHaveBeenLastCalledWith(true));
  });

  it('shows a failed save until a retry succeeds', async () => {
    const saveMarkup = jest.fn().mockRejectedValueOnce(new Error('Disk full'));
    await openPdfViewer({ saveMarkup });
    await pressButton('Pen');
    await performGesture('markup-drag', DRAG_EVENTS);
    await expectText('Your latest markup isn’t saved.');

    await pressButton('Retry saving markup');

    await waitFor(() => expect(screen.queryByRole('alert')).not.toBeOnTheScreen());
    expect(saveMarkup).toHaveBeenCalledTimes(2);
  });
});
