import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import Card from './Card';

/** A card of rows with dividers between them. For a virtualized list, use RowGroupItem. */
export default function RowGroup({ children, style, ...cardProps }) {
  return (
    <Card style={[styles.group, style]} {...cardProps}>
      {Children.toArray(children).map((row, rowIndex) => (
        <Fragment key={row.key}>
          {rowIndex > 0 && <Divider bold />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, paddingVertical: 0 },
});
