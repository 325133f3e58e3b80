import RequestStatusChip from './RequestStatusChip';

export const REQUEST_STATUS_COLUMN = {
  header: 'Status',
  renderCell: (request) => <RequestStatusChip request={request} />,
};

export const REQUEST_KIND_COLUMN = {
  header: 'Type',
  renderCell({ emptyLegId, aircraftId }) {
    if (emptyLegId) {
      return 'Empty leg';
    }
    return aircraftId ? 'Own aircraft' : 'Charter';
  },
};

export function getRequestPath({ userId, id }) {
  return `/requests/${userId}/${id}`;
}
