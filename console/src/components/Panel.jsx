import { Group } from '@mantine/core';

export default function Panel({ title, action, children }) {
  return (
    <section className="panel" aria-label={title}>
      {title && (
        <Group justify="space-between" px="md" pt="xs" mih={44} wrap="nowrap">
          <h2 className="section-label">{title}</h2>
          {action}
        </Group>
      )}
      {children}
    </section>
  );
}
