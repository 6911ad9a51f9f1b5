import { BusyState, PageBody } from '@/components/ui';
import { useAssetFilter } from '@/hooks/use-asset-filter';
import { useCircuit } from '@/hooks/use-circuit';
import { useRegister } from '@/hooks/use-register';
import { useToday } from '@/hooks/use-today';
import { EmptyRegister } from './EmptyRegister';
import { RegisterView } from './RegisterView';

/** The Assets tab. */
export function RegisterScreen() {
  const today = useToday(useCircuit().circuit.timeZone);
  const [filter, changeFilter] = useAssetFilter();
  const pastDay = filter?.asOf && filter.asOf < today ? filter.asOf : null;
  const register = useRegister(pastDay);

  if (!filter || !register)
    return <PageBody>{pastDay && <BusyState label="Reading the history" />}</PageBody>;
  if (register.assets.length === 0 && !pastDay) return <EmptyRegister />;
  return (
    <RegisterView
      register={register}
      filter={filter}
      onFilter={changeFilter}
      today={today}
      pastDay={pastDay}
    />
  );
}
