import { Table, VisuallyHidden } from '@mantine/core';
import { Link } from 'react-router';

/** A column is `{ header, renderCell, isNumeric, isAction }`. With `getRowPath`, each row is a link. */
export default function DataTable({ columns, rows, getRowPath }) {
  const getModifiers = ({ isNumeric, isAction }) => ({ numeric: isNumeric || isAction });
  return (
    <Table.ScrollContainer minWidth={0} type="native">
      <Table className="data-table" horizontalSpacing="md" verticalSpacing={9}>
        <Table.Thead>
          <Table.Tr>
            {columns.map((column) => (
              <Table.Th key={column.header} mod={getModifiers(column)}>
                {column.isAction ? <VisuallyHidden>{column.header}</VisuallyHidden> : column.header}
              </Table.Th>
            ))}
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {rows.map((row, rowIndex) => (
            <Table.Tr key={getRowPath?.(row) ?? row.id ?? rowIndex}>
              {columns.map((column, columnIndex) => (
                <Table.Td key={column.header} mod={getModifiers(column)}>
                  {getRowPath && columnIndex === 0 ? (
                    <Link className="row-link" to={getRowPath(row)}>
                      {column.renderCell(row)}
                    </Link>
                  ) : (
                    column.renderCell(row)
                  )}
                </Table.Td>
              ))}
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
    </Table.ScrollContainer>
  );
}
