export default async function registerRoutes() {}
