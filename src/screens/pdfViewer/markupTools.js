export const TOOLS = {
  move: { label: 'Move and zoom', icon: 'hand-left' },
  pen: { label: 'Pen', icon: 'pencil', hint: 'Tap the pen again for colours' },
  highlighter: { label: 'Highlighter', icon: 'color-fill', hint: 'Tap the highlighter again for colours' },
  note: { label: 'Note', icon: 'chatbox', hint: 'Tap the page to add a note' },
  eraser: { label: 'Eraser', icon: 'backspace', hint: 'Touch a mark to erase it' },
};

/** The options of each drawing tool, by label. A width is a fraction of the page's width. */
export const INK_OPTIONS = {
  pen: {
    opacity: 1,
    colors: { Red: '#D23F3F', Blue: '#2563C9', Green: '#1E8A55', Black: '#16161D' },
    widths: { Fine: 0.003, Medium: 0.006, Bold: 0.012 },
  },
  highlighter: {
    opacity: 0.38,
    colors: { Yellow: '#E8BE3A', Green: '#4FD08A', Blue: '#5AA9F0', Pink: '#F078B4' },
    widths: { Fine: 0.02, Medium: 0.035, Bold: 0.06 },
  },
};

export const DEFAULT_INKS = {
  pen: { color: INK_OPTIONS.pen.colors.Red, width: INK_OPTIONS.pen.widths.Medium },
  highlighter: { color: INK_OPTIONS.highlighter.colors.Yellow, width: INK_OPTIONS.highlighter.widths.Medium },
};
