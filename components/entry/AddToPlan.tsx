import { Button, useToast } from '@/components/ui';
import { useOpen } from '@/hooks/useOpen';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { formatCount } from '@/lib/format';
import type { Entry } from '@/lib/schema';
import { feelTick } from '@/platform/haptics';
import { addToPlan, selectPlanItems } from '@/store/plan';

export function AddToPlan({ entry, quantity }: { entry: Entry; quantity: number }) {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const open = useOpen();
  const planned = useAppSelector((state) => selectPlanItems(state).get(entry.id));
  const add = () => {
    const undo = dispatch(addToPlan(entry.id, quantity));
    toast({ message: `Added ${quantity} × ${entry.name}`, undo });
    feelTick();
  };
  const openPlan = () => {
    toast();
    open({ name: 'Plan' });
  };
  return (
    <>
      <Button icon="add" label="Add to plan" onPress={add} />
      {planned !== undefined && (
        <Button
          kind="plain"
          label={`${formatCount(planned)} in your plan`}
          trailingIcon="arrow-forward"
          onPress={openPlan}
        />
      )}
    </>
  );
}
