export { NewIncidentPage as default } from '@/components/incident/NewIncidentPage';
