import type { ReactElement } from 'react';
import { type Group, portfolioRoutes } from '@lending/core';
import { Sheet, toast } from '@/components/base';
import { SaveButton, TextField } from '@/components/form';
import { useRouteForm } from '@/hooks/useRouteForm';

/** Adds a group, or renames the one given. */
export function GroupSheet({ group, onClose }: { group?: Group; onClose: () => void }): ReactElement {
  const form = useRouteForm(portfolioRoutes.addGroup, {
    defaults: { name: group?.name ?? '' },
    editing: group && { route: portfolioRoutes.renameGroup, params: { id: group.id }, record: group },
    onSaved: () => {
      toast.success('Group saved');
      onClose();
    },
  });
  return (
    <Sheet
      title={group ? 'Rename group' : 'New group'}
      unsaved={form.unsaved}
      busy={form.busy}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label="Name"
        hint="A market, an employer or a savings group."
        autoCapitalize="words"
        onSubmitEditing={form.submit}
      />
      <SaveButton form={form} label="Save group" needsConnection />
    </Sheet>
  );
}
