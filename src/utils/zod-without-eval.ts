import { config } from 'zod';

// Zod would compile its schemas with `Function`, which the page's content security policy forbids and reports.
config({ jitless: true });
