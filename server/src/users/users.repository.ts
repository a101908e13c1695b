import { Injectable } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';
import { DatabaseError } from 'pg';
import { Database } from '../database/database.js';
import { requireRow } from '../database/require-row.js';
import { ValidationError } from '../http/api-error.js';
import { type NewUserRow, type UserRow, users } from './users.table.js';

/** Two requests can both pass the availability check; the unique index decides between them. */
function translateUsernameConflict(error: Error): never {
  if (error.cause instanceof DatabaseError && error.cause.constraint === 'users_username_key') {
    throw new ValidationError([
      { path: 'username', code: 'already_exists', message: 'Already exists' },
    ]);
  }
  throw error;
}

@Injectable()
export class UsersRepository {
  constructor(private readonly database: Database) {}

  /** Resolves to undefined when the account already has a user. */
  async insertUser(user: NewUserRow): Promise<UserRow | undefined> {
    const [inserted] = await this.database.client
      .insert(users)
      .values(user)
      .onConflictDoNothing({ target: users.authId })
      .returning()
      .catch(translateUsernameConflict);
    return inserted;
  }

  async findUser(userId: string): Promise<UserRow | undefined> {
    const [user] = await this.database.client.select().from(users).where(eq(users.id, userId));
    return user;
  }

  getUserByAuthId(authId: string): Promise<UserRow> {
    return this.database.client
      .select()
      .from(users)
      .where(eq(users.authId, authId))
      .then(requireRow);
  }

  async findUserByUsername(username: string): Promise<UserRow | undefined> {
    const [user] = await this.database.client
      .select()
      .from(users)
      .where(eq(sql`lower(${users.username})`, username.toLowerCase()));
    return user;
  }

  updateUser(userId: string, changes: Partial<NewUserRow>): Promise<UserRow> {
    return this.database.client
      .update(users)
      .set({ ...changes, inputVersion: sql`${users.inputVersion} + 1` })
      .where(eq(users.id, userId))
      .returning()
      .then(requireRow, translateUsernameConflict);
  }
}
