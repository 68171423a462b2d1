import { z } from 'zod';

// Generated code gains nothing on Hermes, and the web app's content security policy forbids it.
z.config({ jitless: true });
