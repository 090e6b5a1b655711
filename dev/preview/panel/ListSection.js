import { usePolledValue } from './usePolledValue';

export function ListSection({ title, emptyText, loadItems, renderItem }) {
  const items = usePolledValue(loadItems, []);

  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {items.length === 0 ? <small>{emptyText}</small> : null}
      <ul>
        {items.map((item, index) => (
          <li key={items.length - index}>{renderItem(item)}</li>
        ))}
      </ul>
    </section>
  );
}
