import {config} from 'zod';

// Compiling schemas at run time is slow on Hermes, and the page's policy bans it.
config({jitless: true});
