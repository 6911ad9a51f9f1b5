export { IncidentAnalysisPage as default } from '@/components/incident/IncidentAnalysisPage';
