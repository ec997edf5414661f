globalThis.nodeFetch = globalThis.fetch;
