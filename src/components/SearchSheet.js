import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useState } from 'react';

import SearchField from './SearchField';
import Sheet from './Sheet';

// A portal delivers new props one render late, which drops keystrokes from an input controlled outside it.
function SheetSearchField({ label, shouldFocus, onChangeQuery }) {
  const [text, setText] = useState('');
  function changeText(nextText) {
    setText(nextText);
    onChangeQuery(nextText);
  }
  return (
    <SearchField
      label={label}
      value={text}
      onChangeText={changeText}
      autoFocus={shouldFocus}
      InputComponent={BottomSheetTextInput}
    />
  );
}

/** A full-height sheet with a search field above its results. */
export default function SearchSheet({ searchLabel, shouldFocus = true, onChangeQuery, ...sheetProps }) {
  return (
    <Sheet
      isFullHeight
      pinnedContent={<SheetSearchField label={searchLabel} shouldFocus={shouldFocus} onChangeQuery={onChangeQuery} />}
      {...sheetProps}
    />
  );
}
