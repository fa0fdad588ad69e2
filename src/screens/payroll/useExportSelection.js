import { useState } from 'react';
import { useProject } from '../../hooks/useProject';
import { useQuery } from '../../hooks/useQuery';

const COUNT_NAMES = [
  'row_count',
  'minutes',
  'in_review_count',
  'open_count',
  'rejected_count',
  'exported_count',
  'changed_count',
];

function sumCounts(companies) {
  const sumCount = (name) => companies.reduce((total, company) => total + company[name], 0);
  return Object.fromEntries(COUNT_NAMES.map((name) => [name, sumCount(name)]));
}

/**
 * Holds what the user chose to export, and reads its preview. The server picks a day that the user
 * has not. `totals` sums the selected companies, and `query` is for /export and /export/rows.
 */
export function useExportSelection(initialLastDay) {
  const { projectId } = useProject();
  const [range, setRange] = useState({ to: initialLastDay });
  const [isApprovedOnly, setIsApprovedOnly] = useState(true);
  // Null selects every company, also one that a later change of the range adds.
  const [chosenKeys, setChosenKeys] = useState(null);
  const baseQuery = { project_id: projectId, approvedOnly: isApprovedOnly };
  const preview = useQuery(
    '/export/preview',
    { query: { ...baseQuery, ...range } },
    { topics: ['hours'], keepsPreviousData: true },
  );

  const from = range.from ?? preview.data?.from;
  const to = range.to ?? preview.data?.to;
  const companies = preview.data?.companies ?? [];
  const isSelected = ({ key }) => chosenKeys?.includes(key) ?? true;
  const selectedCompanies = companies.filter(isSelected);
  const selectedKeys = selectedCompanies.map(({ key }) => key);

  /** The preview on screen can be cached, or older than a colleague's export. */
  async function loadCurrentPreview(api) {
    const current = await api.get('/export/preview', { query: { ...baseQuery, from, to } });
    return { ...current, totals: sumCounts(current.companies.filter(isSelected)) };
  }

  return {
    preview,
    loadCurrentPreview,
    from,
    to,
    setFrom: (day) => setRange({ from: day, to: to < day ? day : to }),
    setTo: (day) => setRange({ from: from > day ? day : from, to: day }),
    isApprovedOnly,
    setIsApprovedOnly,
    selectedKeys,
    setSelectedKeys: (keys) => setChosenKeys(keys.length === companies.length ? null : keys),
    totals: sumCounts(selectedCompanies),
    query: { ...baseQuery, from, to, companies: chosenKeys ? selectedKeys : undefined },
  };
}
