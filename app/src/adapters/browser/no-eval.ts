import * as z from 'zod';

// The page's security policy forbids eval, and logs an error when zod so much as tries it. It tries as the first
// schema is made, so an entry point imports this before anything else.
z.config({ jitless: true });
