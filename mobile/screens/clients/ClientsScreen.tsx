import type { ReactElement } from 'react';
import { ClientList } from '@/components/clients/ClientList';
import { useGo } from '@/hooks/useGo';
import type { ScreenProps } from '@/navigation/screen';

export function ClientsScreen({ route: { params } }: ScreenProps<'Clients'>): ReactElement {
  const go = useGo();
  return (
    <ClientList
      title="Clients"
      startBranchId={params?.branchId}
      onChoose={({ id }) => go.open('Client', { id })}
    />
  );
}
