import { Tabs } from '@mantine/core';
import { useSearchParams } from 'react-router';

/** A view is `{ name, label, content }`. The selected name is in the URL, so Back and reload keep it. */
export default function ViewTabs({ views }) {
  const [searchParams, setSearchParams] = useSearchParams();
  const selectedView = views.find(({ name }) => name === searchParams.get('view')) ?? views[0];
  return (
    <Tabs value={selectedView.name} onChange={(view) => setSearchParams({ view }, { replace: true })}>
      <Tabs.List mb="md">
        {views.map(({ name, label }) => (
          <Tabs.Tab key={name} value={name} fw={600} c={name === selectedView.name ? 'gold' : 'dimmed'}>
            {label}
          </Tabs.Tab>
        ))}
      </Tabs.List>
      <Tabs.Panel key={selectedView.name} value={selectedView.name}>
        {selectedView.content}
      </Tabs.Panel>
    </Tabs>
  );
}
