import { createServices } from '@/runtime/create-services';
import { parseApiUrl } from '@/runtime/parse-api-url';
import { startApp } from '@/runtime/start-app';

startApp(createServices(parseApiUrl(process.env.EXPO_PUBLIC_API_URL)));
