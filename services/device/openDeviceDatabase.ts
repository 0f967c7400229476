import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

export function openDeviceDatabase(): Promise<SQLiteDatabase> {
  return openDatabaseAsync('stoptime.db');
}
