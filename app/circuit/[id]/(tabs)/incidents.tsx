export { IncidentsTab as default } from '@/components/incident/IncidentsTab';
